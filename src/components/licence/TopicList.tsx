import type { LucideIcon } from 'lucide-react-native';
import Gauge from 'lucide-react-native/icons/gauge';
import IdCard from 'lucide-react-native/icons/id-card';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signpost from 'lucide-react-native/icons/signpost';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { countAnswered, type Bank, type Marks } from '../../../domain/licence/bank';
import { TOPICS, type Topic } from '../../../domain/licence/question';
import { colors } from '../../constants/theme';
import { useGo } from '../../hooks/useGo';
import { useLocale } from '../../hooks/useLocale';
import { Card, Column, Inline, Meter, Section, Tap, Txt } from '../ui';

const ICONS: Record<Topic, LucideIcon> = {
  licensing: IdCard,
  penalties: Scale,
  signals: Signpost,
  road: Gauge,
  safety: ShieldCheck,
  emergencies: Siren,
};

export function TopicList({ bank, marks }: { bank: Bank; marks: Marks }): ReactNode {
  const { t } = useLocale();
  const go = useGo();
  return (
    <Section
      eyebrow={t('licence.answeredOf', {
        answered: countAnswered(bank.questions, marks),
        total: bank.questions.length,
      })}
      title={t('licence.practice')}
    >
      {TOPICS.map(topic => {
        const Icon = ICONS[topic];
        const questions = bank.questions.filter(question => question.topic === topic);
        const answered = countAnswered(questions, marks);
        if (questions.length === 0) return null;
        return (
          <Tap key={topic} onPress={() => go.navigate('Practice', { topic })}>
            <Card>
              <Inline gap="md">
                <Icon size={24} color={colors.accent} strokeWidth={1.8} />
                <Column fill gap="sm">
                  <Inline spread wrap>
                    <Txt kind="label">{t(`licence.topics.${topic}`)}</Txt>
                    <Txt kind="fact" ink="soft">{`${answered} / ${questions.length}`}</Txt>
                  </Inline>
                  <Meter
                    share={answered / questions.length}
                    tone={answered === questions.length ? 'good' : 'accent'}
                  />
                </Column>
              </Inline>
            </Card>
          </Tap>
        );
      })}
    </Section>
  );
}
