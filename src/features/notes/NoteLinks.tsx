import { memo, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { LinkRow } from '@/components/LinkRow';
import { Section } from '@/components/Section';
import { linksIn } from '@/domain/note/links';
import { useApp } from '@/hooks/useApp';

const SHOWN_AT_A_TIME = 20;

export const NoteLinks = memo(function NoteLinks({ body }: { body: string }): ReactElement | null {
  const { services, notices } = useApp();
  const [shownCount, setShownCount] = useState(SHOWN_AT_A_TIME);
  const links = linksIn(body);
  if (links.length === 0) return null;

  function open(url: string): Promise<boolean> {
    return notices.attempt(() => services.openInBrowser(url), 'That link would not open.');
  }

  return (
    <Section title="Links">
      <Card>
        {links.slice(0, shownCount).map((url) => (
          <LinkRow
            key={url}
            label={url.replace(/^https?:\/\//i, '')}
            icon="link-outline"
            onPress={() => open(url)}
          />
        ))}
        {links.length > shownCount && (
          <Button
            label="Show more links"
            kind="plain"
            onPress={() => setShownCount(shownCount + SHOWN_AT_A_TIME)}
          />
        )}
      </Card>
    </Section>
  );
});
