import type { ReactElement, ReactNode } from 'react';
import { Card } from './Card';
import { Text } from './Text';

export function TitledCard({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {children}
    </Card>
  );
}
