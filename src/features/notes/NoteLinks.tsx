import { memo, type ReactElement } from 'react';
import { Card } from '@/components/Card';
import { LinkRow } from '@/components/LinkRow';
import { Section } from '@/components/Section';
import { linksIn } from '@/domain/note/links';
import { useApp } from '@/hooks/useApp';

export const NoteLinks = memo(function NoteLinks({ body }: { body: string }): ReactElement | null {
  const { services, notices } = useApp();
  const links = linksIn(body);
  if (links.length === 0) return null;

  function open(url: string): Promise<boolean> {
    return notices.attempt(() => services.openInBrowser(url), 'That link would not open.');
  }

  return (
    <Section title="Links">
      <Card>
        {links.map((url) => (
          <LinkRow
            key={url}
            label={url.replace(/^https?:\/\//i, '')}
            icon="link-outline"
            onPress={() => open(url)}
          />
        ))}
      </Card>
    </Section>
  );
});
