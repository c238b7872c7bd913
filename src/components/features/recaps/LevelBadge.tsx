import { Badge } from '@/components/primitives/Badge'

type Props = { level: number | null }

export function LevelBadge({ level }: Props) {
  return level === null ? null : <Badge label={`L${level}`} />
}
