import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { LinkRow } from '@/components/LinkRow';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { syncStatusText } from '@/features/sync/syncStatusText';
import { useApp } from '@/hooks/useApp';
import { DataLinks } from './DataLinks';

export function MoreSettings(): ReactElement {
  const syncLabel = useStore(useApp().sync, (status) => syncStatusText(status).label);
  return (
    <>
      <Section title="Your data">
        <DataLinks syncDetail={syncLabel} />
      </Section>
      <Section title="About Leeway">
        <Card>
          <LinkRow
            label="Help"
            icon="help-circle-outline"
            onPress={() => router.navigate('/help')}
          />
          <LinkRow
            label="Privacy"
            icon="lock-closed-outline"
            onPress={() => router.navigate('/privacy')}
          />
        </Card>
        <Text variant="caption" color="mutedText" centered>
          Leeway {Constants.expoConfig?.version}
        </Text>
      </Section>
    </>
  );
}
