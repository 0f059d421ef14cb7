interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

export async function allPages<Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
  cursor?: string,
): Promise<Item[]> {
  const { items, nextCursor } = await fetchPage(cursor);
  return nextCursor ? items.concat(await allPages(fetchPage, nextCursor)) : items;
}
