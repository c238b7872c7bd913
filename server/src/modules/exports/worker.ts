import { parentPort } from 'node:worker_threads'
import type { RecapExport } from './recap-export.js'
import { renderRecapWorkbook } from './recap-workbook.js'
import { renderStatementPdf } from './statement-pdf.js'
import type { Statement } from './statement.js'
import type { WalletExport } from './wallet-export.js'
import { renderWalletWorkbook } from './wallet-workbook.js'

export type RenderTask =
  { statement: Statement } | { recap: RecapExport } | { wallet: WalletExport }

function renderTask(task: RenderTask): Promise<Buffer> {
  if ('statement' in task) return renderStatementPdf(task.statement)
  return 'recap' in task ? renderRecapWorkbook(task.recap) : renderWalletWorkbook(task.wallet)
}

parentPort?.on('message', async (task: RenderTask) => {
  parentPort?.postMessage(await renderTask(task))
})
