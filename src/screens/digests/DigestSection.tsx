import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DetailCard } from '../../components';

const COLLAPSED_ITEM_COUNT = 6;

type Props<Item> = {
  caption: string;
  items: Item[];
  /** Exceeds the length of `items` when the server shortened the list. */
  totalCount?: number;
  renderItem: (item: Item) => ReactNode;
};

export function DigestSection<Item>({
  caption,
  items,
  totalCount = items.length,
  renderItem,
}: Props<Item>) {
  const { t } = useTranslation('digests');
  const [isExpanded, setIsExpanded] = useState(false);
  if (items.length === 0) {
    return null;
  }
  const isCollapsed = !isExpanded && items.length > COLLAPSED_ITEM_COUNT + 1;
  const omittedCount = isCollapsed ? 0 : totalCount - items.length;
  return (
    <DetailCard
      caption={caption}
      footer={
        omittedCount > 0 ? t('omitted', { count: omittedCount }) : undefined
      }
    >
      {(isCollapsed ? items.slice(0, COLLAPSED_ITEM_COUNT) : items).map(
        renderItem,
      )}
      {isCollapsed && (
        <Button
          variant="plain"
          label={t('showAll', { count: items.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </DetailCard>
  );
}
