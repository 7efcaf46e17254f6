import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { LinkRow } from '@/components/LinkRow';

interface DataLinksProps {
  syncDetail: string;
  importDetail?: string;
}

export function DataLinks({ syncDetail, importDetail }: DataLinksProps): ReactElement {
  return (
    <Card>
      <LinkRow
        label="Sync"
        detail={syncDetail}
        icon="sync-outline"
        onPress={() => router.navigate('/sync')}
      />
      <LinkRow
        label="Export and import"
        detail={importDetail}
        icon="folder-open-outline"
        onPress={() => router.navigate('/export-import')}
      />
    </Card>
  );
}
