import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/components/Card';
import { LinkRow } from '@/components/LinkRow';
import { Section } from '@/components/Section';
import { useApp } from '@/hooks/useApp';

export function MoreSettings(): ReactElement {
  const isSyncing = useStore(useApp().sync, (state) => state.membership !== null);
  return (
    <>
      <Section title="Your data">
        <Card>
          <LinkRow
            label="Sync"
            detail={isSyncing ? 'On' : 'Off'}
            icon="sync-outline"
            onPress={() => router.navigate('/sync')}
          />
          <LinkRow
            label="Export and import"
            icon="folder-open-outline"
            onPress={() => router.navigate('/export-import')}
          />
        </Card>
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
      </Section>
    </>
  );
}
