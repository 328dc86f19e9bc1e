import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Markdown, {
  hasParents,
  MarkdownIt,
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { radius, space } from '../../../../libs/common/metrics';
import { themedStyles } from '../../../../libs/common/theme';
import { AppText, Card, Column, Row } from '../../../../libs/components';
import { formatNumber } from '../../../../libs/localization/formats';

// Whatever is not named here stays plain text, so a guide can fetch no picture and open no link.
const parser = MarkdownIt('zero', { typographer: true }).enable([
  'heading',
  'list',
  'blockquote',
  'emphasis',
  'newline',
  'escape',
  'smartquotes',
]);

/** A prayer's text, set apart from the instructions. */
function Blockquote({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.words}>
      {children}
    </Column>
  );
}

/** Only the first paragraph is indented beside the marker, so that a blockquote gets the full width. */
function Item({ step, blocks: [first, ...rest] }: { step: number | null; blocks: ReactNode[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" role="listitem">
      <Row gap="md" style={styles.item}>
        {step === null ? (
          <AppText aria-hidden variant="passage" tone="accent">
            •
          </AppText>
        ) : (
          <View
            accessible
            role="img"
            aria-label={t('content.guide.step', { number: step })}
            style={styles.step}
          >
            <AppText variant="label" tone="onAccent">
              {formatNumber(step)}
            </AppText>
          </View>
        )}
        <Column fill>{first}</Column>
      </Row>
      {rest}
    </Column>
  );
}

/** A card for each `##` section. */
function sections({ key, children: nodes }: ASTNode, blocks: ReactNode[]) {
  const starts = nodes.flatMap((node, index) =>
    index === 0 || node.type === 'heading2' ? [index] : [],
  );
  return (
    <Column key={key} gap="lg">
      {starts.map((start, index) => (
        <Card key={start}>{blocks.slice(start, starts[index + 1])}</Card>
      ))}
    </Column>
  );
}

function textPropsOf({ children: spans }: ASTNode, parents: ASTNode[]) {
  if (hasParents(parents, 'heading2')) {
    return { variant: 'prompt', role: 'heading' } as const;
  }
  if (hasParents(parents, 'heading3')) {
    return { variant: 'heading', role: 'heading' } as const;
  }
  const isCitation =
    hasParents(parents, 'blockquote') && spans.every(span => span.type === 'strong');
  return isCitation
    ? ({ variant: 'label', tone: 'accent' } as const)
    : ({ variant: 'passage' } as const);
}

const list: RenderFunction = (node, items) => (
  <Column key={node.key} gap="md" role="list">
    {items}
  </Column>
);

const RULES: RenderRules = {
  body: sections,
  paragraph: (node, children) => <View key={node.key}>{children}</View>,
  textgroup: (node, children, parents) => (
    <AppText key={node.key} {...textPropsOf(node, parents)}>
      {children}
    </AppText>
  ),
  text: node => node.content,
  softbreak: (_node, _children, parents) => (hasParents(parents, 'blockquote') ? '\n' : ' '),
  blockquote: (node, children) => <Blockquote key={node.key}>{children}</Blockquote>,
  bullet_list: list,
  ordered_list: list,
  list_item: (node, blocks, [parent]) => (
    <Item
      key={node.key}
      step={
        parent?.type === 'ordered_list' ? Number(parent.attributes.start ?? 1) + node.index : null
      }
      blocks={blocks}
    />
  ),
};

export function Article({ markdown }: { markdown: string }) {
  return (
    <Markdown markdownit={parser} rules={RULES}>
      {markdown}
    </Markdown>
  );
}

const useStyles = themedStyles(({ colors, font }) => ({
  words: { backgroundColor: colors.accentTint, borderRadius: radius.field, padding: space.lg },
  item: { alignItems: 'flex-start' },
  step: {
    minWidth: font('passage').lineHeight,
    minHeight: font('passage').lineHeight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
