import { useTranslation } from '@liasse/core';
import { DOC_TYPES, getSubtypes, type DocumentKind } from '@liasse/features';
import { Card, Chip, ChipRow, IconTile, ListRow, Sheet } from '@liasse/ui';
import type { ReactElement, ReactNode } from 'react';
import { DOC_TYPE_TILES } from './typeIcons';

interface DocumentTypeSheetProps {
  visible: boolean;
  onClose: () => void;
  value: DocumentKind | null;
  /** Called after `onClose`. */
  onSelect: (kind: DocumentKind) => void;
  /** Drawn above the types, for an option such as automatic detection. */
  children?: ReactNode;
}

export function DocumentTypeSheet(props: DocumentTypeSheetProps): ReactElement {
  const { visible, onClose, value, onSelect, children } = props;
  const { t } = useTranslation();

  function selectKind(kind: DocumentKind): void {
    onClose();
    onSelect(kind);
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('documents.fields.docType')}
      closeLabel={t('common.close')}
    >
      {children}
      <Card>
        {DOC_TYPES.map((docType) => (
          <ListRow
            key={docType}
            title={t(`documents.types.${docType}`)}
            leading={<IconTile {...DOC_TYPE_TILES[docType]} />}
            selectionRole="radio"
            selected={value?.docType === docType}
            onPress={() => selectKind({ docType, subtype: null })}
            footer={
              getSubtypes(docType).length > 0 && (
                <ChipRow wrap>
                  {getSubtypes(docType).map((subtype) => (
                    <Chip
                      key={subtype}
                      label={t(`documents.subtypes.${subtype}`)}
                      selectionRole="radio"
                      selected={value?.subtype === subtype}
                      onPress={() => selectKind({ docType, subtype })}
                    />
                  ))}
                </ChipRow>
              )
            }
          />
        ))}
      </Card>
    </Sheet>
  );
}
