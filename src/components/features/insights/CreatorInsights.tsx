type Props = { creatorId: string }

export function CreatorInsights(_props: Props) {
  return null
}
