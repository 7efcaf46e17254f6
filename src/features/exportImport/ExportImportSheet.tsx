import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RowText } from '@/components/RowText';
import { MANIFEST_NAME } from '@/domain/archive/exportFormat';
import { Body } from '@/features/screenFrame/Body';
import { SheetFrame } from '@/features/screenFrame/SheetFrame';
import { useApp } from '@/hooks/useApp';
import { ExportedFiles } from './ExportedFiles';
import { ImportReport } from './ImportReport';
import { Progress } from './Progress';

export function ExportImportSheet(): ReactElement {
  const { transfers } = useApp();
  const { transfer } = useStore(transfers);

  useEffect(() => transfers.clearReport, [transfers]);

  return (
    <SheetFrame title="Export and import">
      <Body>
        {transfer.stage === 'exported' && <ExportedFiles {...transfer} />}
        {transfer.stage === 'imported' && <ImportReport {...transfer.result} />}
        {transfer.stage === 'working' ? (
          <Progress {...transfer} />
        ) : (
          <>
            <Card>
              <RowText
                label="Export"
                detail="Tasks, History, saved timers, notes and settings, as ordinary files in a folder that you pick."
              />
              <Button label="Export to a folder" kind="soft" onPress={transfers.exportToFolder} />
            </Card>
            <Card>
              <RowText
                label="Import"
                detail={`Pick all the files of an export, with its ${MANIFEST_NAME}. They are added to what is here.`}
              />
              <Button label="Import files" kind="soft" onPress={transfers.importFromFiles} />
            </Card>
          </>
        )}
      </Body>
    </SheetFrame>
  );
}
