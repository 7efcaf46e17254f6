import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';

export function Topic({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </Card>
  );
}
