import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { PartPlaceholder } from '../../components/PartPlaceholder';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { AttentionRow } from './AttentionRow';

const COLLAPSED_ITEM_COUNT = 5;

/** query combines every resource that items come from. Until it has data, the list is marked as incomplete. */
export function AttentionSection({ items, query }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = isExpanded ? t('home.showFewer') : t('home.showAll', { count: items.length });

  return (
    <Section
      title={t('home.attention')}
      action={
        items.length > COLLAPSED_ITEM_COUNT && (
          <TextButton label={toggleLabel} onPress={() => setIsExpanded(!isExpanded)} />
        )
      }
    >
      {items.length > 0 && (
        <RowGroup>
          {(isExpanded ? items : items.slice(0, COLLAPSED_ITEM_COUNT)).map((item) => (
            <AttentionRow key={item.id} item={item} />
          ))}
        </RowGroup>
      )}
      {!query.data && <PartPlaceholder query={query} rowCount={items.length > 0 ? 1 : 2} />}
      {query.data && items.length === 0 && (
        <RowGroup>
          <Row
            leading={<IconTile icon="checkmark-done" color="success" backgroundColor="successTint" />}
            title={t('home.allClear')}
            subtitle={t('home.allClearHelp')}
          />
        </RowGroup>
      )}
    </Section>
  );
}
