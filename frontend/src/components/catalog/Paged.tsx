import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';

const PAGE = 30;

interface Props<Item> {
  items: Item[];
  children: (shown: Item[]) => ReactNode;
}

/** For a list inside a scrolling page, where a theme's hundreds of classes must not mount at once. */
export function Paged<Item>({ items, children }: Props<Item>): ReactNode {
  const { t } = useTranslation('catalog');
  const [count, setCount] = useState(PAGE);
  return (
    <>
      {children(items.slice(0, count))}
      {items.length > count && (
        <Button variant="text" label={t('showMore')} onPress={() => setCount(count + PAGE)} />
      )}
    </>
  );
}
