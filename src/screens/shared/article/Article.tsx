import { memo, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Markdown, {
  hasParents,
  MarkdownIt,
  type ASTNode,
  type RenderFunction,
  type RenderRules,
} from 'react-native-markdown-display';
import { radius } from '../../../../libs/common/metrics';
import { ThemeContext, themedStyles, useTheme } from '../../../../libs/common/theme';
import { AppText, Card, Column, Directed, Row } from '../../../../libs/components';
import { markIn, POSTURES } from '../../../../libs/domain/content/marks';
import { directionOf } from '../../../../libs/domain/direction';
import { formatNumber } from '../../../../libs/localization/formats';
import { bestLanguage } from '../../../../libs/localization/languages';
import { directionIn } from '../../../../libs/localization/translator';
import { OriginalText } from './OriginalText';
import { PostureDrawing } from './PostureDrawing';
import { isAll, RecitedWords } from './RecitedWords';

const LARGE_TYPE = 1.25;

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

function textOf({ type, content, children }: ASTNode): string {
  if (children.length > 0) {
    return children.map(textOf).join(type === 'blockquote' ? '\n' : '');
  }
  return type === 'softbreak' ? '\n' : content;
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

function textPropsOf(node: ASTNode, parents: ASTNode[]) {
  if (hasParents(parents, 'heading2')) {
    return { variant: 'prompt', role: 'heading' } as const;
  }
  if (hasParents(parents, 'heading3')) {
    return { variant: 'heading', role: 'heading' } as const;
  }
  return hasParents(parents, 'blockquote') && isAll('strong', node.children)
    ? ({ variant: 'label', tone: 'accent' } as const)
    : ({ variant: 'passage', direction: directionOf(textOf(node), 'ltr') } as const);
}

const list: RenderFunction = (node, items) => (
  <Column key={node.key} gap="md" role="list">
    {items}
  </Column>
);

const paragraph: RenderFunction = (node, children) => {
  const mark = markIn(textOf(node));
  if (!mark) {
    return <View key={node.key}>{children}</View>;
  }
  // Any other mark draws nothing: it is for stepping, or from a later release.
  const posture = POSTURES.find(name => mark.name === 'posture' && mark.value === name);
  return posture ? <PostureDrawing key={node.key} posture={posture} /> : null;
};

const RULES: RenderRules = {
  body: sections,
  paragraph,
  textgroup: (node, children, parents) => (
    <AppText key={node.key} {...textPropsOf(node, parents)}>
      {children}
    </AppText>
  ),
  text: node => node.content,
  softbreak: (_node, _children, parents) => (hasParents(parents, 'blockquote') ? '\n' : ' '),
  blockquote: (node, blocks, parents) =>
    hasParents(parents, 'blockquote') ? (
      <OriginalText key={node.key} text={textOf(node)} />
    ) : (
      <RecitedWords key={node.key} node={node} blocks={blocks} />
    ),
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

interface Props {
  markdown: string;
  /** The one that it is written in, which may not be the app's. */
  language: string;
  /** For reading at arm's length, while praying. */
  large?: boolean;
}

export const Article = memo(({ markdown, language, large }: Props) => {
  const theme = useTheme();
  const enlarged = useMemo<typeof theme>(
    () => ({
      ...theme,
      font(variant) {
        const font = theme.font(variant);
        return {
          ...font,
          fontSize: font.fontSize * LARGE_TYPE,
          lineHeight: Math.round(font.lineHeight * LARGE_TYPE),
        };
      },
    }),
    [theme],
  );
  return (
    <ThemeContext value={large ? enlarged : theme}>
      <Directed direction={directionIn(bestLanguage([language]))}>
        <Markdown markdownit={parser} rules={RULES}>
          {markdown}
        </Markdown>
      </Directed>
    </ThemeContext>
  );
});

const useStyles = themedStyles(({ colors, font }) => ({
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
