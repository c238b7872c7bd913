import { ColumnMappingScreen } from '@/components/screens/reports/ColumnMappingScreen'
import { ImportHistoryScreen } from '@/components/screens/reports/ImportHistoryScreen'
import { ImportReportScreen } from '@/components/screens/reports/ImportReportScreen'
import { LinkCreatorScreen } from '@/components/screens/reports/LinkCreatorScreen'
import { ReplaceReportScreen } from '@/components/screens/reports/ReplaceReportScreen'
import { ReportPreviewScreen } from '@/components/screens/reports/ReportPreviewScreen'
import type { RouteDefinition } from '@/navigation/types'

export type ReportsParams = {
  ImportReport: { month?: string } | undefined
  ImportHistory: undefined
  ReportPreview: { id: string }
  ColumnMapping: { id: string }
  LinkCreator: { id: string; rowNumber: string; handle?: string }
  ReplaceReport: { id: string }
}

export const reportsRoutes: RouteDefinition[] = [
  { name: 'ImportReport', path: 'import', component: ImportReportScreen },
  { name: 'ImportHistory', path: 'reports', component: ImportHistoryScreen },
  { name: 'ReportPreview', path: 'reports/:id', component: ReportPreviewScreen },
  { name: 'ColumnMapping', path: 'reports/:id/columns', component: ColumnMappingScreen },
  { name: 'LinkCreator', path: 'reports/:id/rows/:rowNumber', component: LinkCreatorScreen },
  { name: 'ReplaceReport', path: 'reports/:id/changes', component: ReplaceReportScreen },
]
