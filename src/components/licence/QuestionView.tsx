import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { textIn } from '../../../domain/input/bilingual';
import type { BankQuestion } from '../../../domain/licence/question';
import { colors, panel, radii, space, tints, type Tone } from '../../constants/theme';
import { useLocale } from '../../hooks/useLocale';
import { Column, Inline, Tap, Txt } from '../ui';

export interface QuestionViewProps {
  question: BankQuestion;
  eyebrow: string;
  choice: number | null;
  /** Without it the question is closed, and shows its answer and explanation. */
  onChoose?: (choice: number) => void;
}

const letterOf = (index: number): string => 'ABCD'.charAt(index);

function OptionFace({
  index,
  text,
  tone,
}: {
  index: number;
  text: string;
  tone?: Tone;
}): ReactNode {
  const Icon = tone === 'good' ? Check : tone === 'bad' ? X : null;
  return (
    <Inline
      gap="row"
      style={[styles.option, tone && { borderColor: colors[tone], backgroundColor: tints[tone] }]}
    >
      <View style={[styles.letter, tone && { backgroundColor: colors[tone] }]}>
        <Txt kind="figure" ink={tone ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.2}>
          {letterOf(index)}
        </Txt>
      </View>
      <Txt kind="prose" style={styles.words}>
        {text}
      </Txt>
      {Icon && tone && <Icon size={20} color={colors[tone]} />}
    </Inline>
  );
}

function Verdict({ question, choice }: Pick<QuestionViewProps, 'question' | 'choice'>): ReactNode {
  const { t, language } = useLocale();
  const verdict = choice === question.answerIndex ? 'right' : choice === null ? 'blank' : 'wrong';
  return (
    <Column gap="xs" aria-live="polite" style={styles.verdict}>
      <Txt kind="label" ink={verdict === 'right' ? 'good' : 'bad'}>
        {t(`licence.verdict.${verdict}`, {
          answer: letterOf(question.answerIndex),
          choice: letterOf(choice ?? 0),
        })}
      </Txt>
      <Txt>{textIn(language, question.explanation)}</Txt>
    </Column>
  );
}

export function QuestionView({
  question,
  eyebrow,
  choice,
  onChoose,
}: QuestionViewProps): ReactNode {
  const { language } = useLocale();
  const source = textIn(language, question.source);
  return (
    <Column gap="md">
      <Column gap="xs">
        <Txt kind="eyebrow" ink="accent">
          {eyebrow}
        </Txt>
        <Txt kind="name" role="heading" testID="question" style={styles.question}>
          {textIn(language, question.text)}
        </Txt>
      </Column>
      <Column gap="sm" role={onChoose && 'radiogroup'}>
        {question.options.map((option, index) => {
          const text = textIn(language, option);
          const chosen = index === choice;
          return onChoose ? (
            <Tap
              key={index}
              role="radio"
              aria-label={text}
              aria-checked={chosen}
              onPress={() => onChoose(index)}
            >
              <OptionFace index={index} text={text} tone={chosen ? 'accent' : undefined} />
            </Tap>
          ) : (
            <OptionFace
              key={index}
              index={index}
              text={text}
              tone={index === question.answerIndex ? 'good' : chosen ? 'bad' : undefined}
            />
          );
        })}
      </Column>
      {!onChoose && <Verdict question={question} choice={choice} />}
      {!!source && (
        <Txt kind="caption" ink="dim">
          {source}
        </Txt>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  question: { fontSize: 18, lineHeight: 27 },
  option: {
    ...panel,
    minHeight: 56,
    paddingHorizontal: space.row,
    paddingVertical: space.sm,
    borderColor: colors.outline,
  },
  letter: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.raised,
  },
  words: { flex: 1 },
  verdict: { padding: space.md, borderRadius: radii.row, backgroundColor: colors.raised },
});
