import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { RowText } from '@/components/RowText';
import { Section } from '@/components/Section';
import { MANIFEST_NAME } from '@/domain/archive/exportFormat';
import { countText } from '@/domain/text/countText';
import { MAX_SAVED_TIMERS } from '@/domain/countdown/timer';
import type { ImportResult } from '@/services/archive/importArchive';
import type { ImportedFile } from '@/services/archive/importFile';

export function ImportReport({
  hasManifest,
  imported,
  rejected,
  notPicked,
}: ImportResult): ReactElement {
  const timersLeftOut = imported.flatMap((file) => file.timersLeftOut);
  return (
    <>
      {!hasManifest && (
        <Card>
          <RowText
            label="Nothing was imported"
            detail={`Pick ${MANIFEST_NAME} together with the other files. Leeway needs it to check that they are unchanged.`}
          />
        </Card>
      )}
      {notPicked.length > 0 && (
        <Card>
          <RowText
            label="Still to pick"
            detail={`This export also has ${notPicked.join(', ')}. To import the rest, pick it together with ${MANIFEST_NAME}.`}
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
            {imported.map((file, index) => (
              <RowText key={index} label={file.name} detail={describe(file)} />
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

function describe({ noun, changed, copies }: ImportedFile): string {
  const parts = [
    ...(changed > 0 ? [countText(changed, noun)] : []),
    ...(copies > 0 ? [`${countText(copies, 'other version')} kept in Notes`] : []),
  ];
  return parts.join(' · ') || 'Nothing new';
}
