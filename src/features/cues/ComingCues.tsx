import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/Text';
import type { LiveBlock } from '@/domain/block/block';
import { comingCuesText } from '@/domain/cuePlan/comingCuesText';
import { isRepeat, planCues } from '@/domain/cuePlan/cuePlan';
import type { Instant } from '@/domain/time/time';
import { useApp } from '@/hooks/useApp';
import { useTime } from '@/hooks/useTime';
import { CuesOffLine } from './CuesOffLine';

/** Names the cues that are to come during this block. */
export function ComingCues({ block }: { block: LiveBlock }): ReactElement {
  const app = useApp();
  const settings = useStore(app.settings);
  const hourCycle = app.services.hourCycle();
  const cuesAfter = useCallback(
    (now: Instant) => {
      const sources = { live: block, settings, hourCycle, countdowns: [], selfTestAt: null };
      return planCues(sources, now).coming.filter((cue) => !isRepeat(cue));
    },
    [block, settings, hourCycle],
  );
  const coming = cuesAfter(
    useTime(useCallback((now) => cuesAfter(now)[0]?.at ?? null, [cuesAfter])),
  );
  const text = comingCuesText(coming, settings.regularCueMin, hourCycle);

  return (
    <View>
      {text !== '' && (
        <Text variant="caption" color="mutedText" centered>
          {text}
        </Text>
      )}
      <CuesOffLine centered />
    </View>
  );
}
