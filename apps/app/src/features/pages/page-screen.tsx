import { PAGE_TITLES, type PageBlock, pageBlocks, pageNameSchema } from '@scuba-social/core/pages';
import type { ReactNode } from 'react';
import { $api } from '../../api/index.ts';
import { useParams } from '../../navigation/index.ts';
import { Column, QueryView, Row, Screen, space, Text } from '../../ui/index.ts';

const BLOCKS: Record<PageBlock['kind'], (props: { text: string }) => ReactNode> = {
  heading: ({ text }) => (
    <Text variant="title" heading={2} style={{ paddingTop: space.lg }}>
      {text}
    </Text>
  ),
  item: ({ text }) => (
    <Row gap="sm" align="flex-start">
      <Text aria-hidden color="teal" style={{ flexShrink: 0 }}>
        •
      </Text>
      <Text selectable>{text}</Text>
    </Row>
  ),
  paragraph: ({ text }) => <Text selectable>{text}</Text>,
};

export function PageScreen(): ReactNode {
  const name = pageNameSchema.catch('contact').parse(useParams('Page').name);
  const query = $api.useQuery('get', '/api/pages/{name}', { params: { path: { name } } });
  return (
    <Screen title={PAGE_TITLES[name]}>
      <QueryView query={query}>
        {(page) => (
          <Column gap="sm">
            {pageBlocks(page.text).map(({ kind, text }, line) => {
              const Block = BLOCKS[kind];
              return <Block key={line} text={text} />;
            })}
          </Column>
        )}
      </QueryView>
    </Screen>
  );
}
