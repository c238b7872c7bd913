import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, { LinearTransition, ReduceMotion } from 'react-native-reanimated'
import type { EventDetail } from '@/api/events'
import { Button } from '@/components/primitives/Button'
import { Card } from '@/components/primitives/Card'
import { Divider } from '@/components/primitives/Divider'
import { Notice } from '@/components/primitives/Notice'
import { navigateTo } from '@/navigation/navigate'
import { findPrize } from './event-format'
import { LeaderboardRow } from './LeaderboardRow'
import { Podium, PODIUM_SIZE } from './Podium'
import { updateRankHistory, type RankHistory } from './rank-history'

const ROW_TRANSITION = LinearTransition.duration(300).reduceMotion(ReduceMotion.System)

type Props = { event: EventDetail }

/** The top 20 only, so the rows need no virtualisation, which would break their animation. */
export function Leaderboard({ event }: Props) {
  const { t } = useTranslation()
  const { entries, status } = event
  const [history, setHistory] = useState<RankHistory>({ entries, rankGains: {} })
  if (history.entries !== entries) setHistory(updateRankHistory(history, entries))
  const isFinished = status === 'finished'
  const winner = isFinished ? entries[0] : undefined

  return (
    <>
      {winner && (
        <Notice
          tone="success"
          icon="award"
          message={t('events.winnerNotice', { name: winner.displayName })}
        />
      )}
      <Podium event={event} />
      {entries.length === 0 && (
        <Notice message={t(isFinished ? 'events.noParticipants' : 'events.noActivity')} />
      )}
      {entries.length > PODIUM_SIZE && (
        <Card variant="flush">
          {/* The negative margin hides the first row's divider under the card's border. */}
          <View className="-mt-px">
            {entries.slice(PODIUM_SIZE).map((entry) => (
              <Animated.View key={entry.creatorId} layout={ROW_TRANSITION}>
                <View className="bg-surface px-4">
                  <Divider />
                  <LeaderboardRow
                    {...entry}
                    metric={event.metric}
                    prize={findPrize(event, entry.rank)}
                    rankGain={isFinished ? 0 : (history.rankGains[entry.creatorId] ?? 0)}
                  />
                </View>
              </Animated.View>
            ))}
          </View>
        </Card>
      )}
      {entries.length > PODIUM_SIZE && (
        <Button
          label={t('events.fullRanking')}
          icon="list"
          onPress={() => navigateTo('EventRanking', { id: event.id })}
        />
      )}
    </>
  )
}
