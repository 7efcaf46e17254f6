import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { RowText } from '@/components/RowText';
import { Section } from '@/components/Section';
import { MANIFEST_NAME } from '@/domain/archive/exportFormat';
import { countText } from '@/domain/text/countText';
import { MAX_SAVED_TIMERS } from '@/domain/countdown/timer';
import type { ImportResult } from '@/services/archive/importArchive';

export function ImportReport({ hasManifest, imported, rejected }: ImportResult): ReactElement {
  const timersLeftOut = imported.flatMap((file) => file.timersLeftOut);
  return (
    <>
      {!hasManifest && (
        <Card>
          <RowText
            label="Nothing was imported"
            detail={`Pick ${MANIFEST_NAME} together with the other files. It holds their checksums.`}
          />
        </Card>
      )}
      {rejected.length > 0 && (
        <Section title="Not imported">
          <Card>
            {rejected.map(({ name, reason }, index) => (
              <RowText key={index} label={name} detail={reason} />
            ))}
          </Card>
        </Section>
      )}
      {imported.length > 0 && (
        <Section title="Imported">
          <Card>
            {imported.map(({ name, noun, count }, index) => (
              <RowText
                key={index}
                label={name}
                detail={count > 0 ? countText(count, noun) : 'Nothing new'}
              />
            ))}
            {timersLeftOut.length > 0 && (
              <RowText
                label={`Timers left out, beyond ${MAX_SAVED_TIMERS}`}
                detail={timersLeftOut.join(', ')}
              />
            )}
          </Card>
        </Section>
      )}
    </>
  );
}
