import {Card, HeaderButton, PillButton, Screen, Section} from '@components/common';
import {ProjectCard} from '@components/list';
import {
  CheckTally,
  DeletePatternsDialog,
  PatternCredits,
  PatternFacts,
  PatternGone,
  PatternIntro,
  PatternSteps,
  SizeChoice,
  SizeDialog,
  TermsChoice,
} from '@components/pattern';
import {useRecord} from '@hooks/data';
import {usePatternDetail} from '@hooks/patterns/usePatternDetail';
import type {Pattern} from '@loopling/contract';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

function PatternDetail({pattern}: {pattern: Pattern}) {
  const {t} = useTranslation();
  const detail = usePatternDetail(pattern);
  const {shown, outline, openOriginal} = detail;

  const actions = (
    <>
      {openOriginal && (
        <HeaderButton icon={BookOpen} label={t('patterns.original.open')} onPress={openOriginal} />
      )}
      <HeaderButton icon={Pencil} label={t('patterns.detail.edit')} onPress={detail.edit} />
      <HeaderButton icon={Trash} label={t('patterns.delete.action')} onPress={detail.askToDelete} />
    </>
  );

  const header = (
    <View className="gap-4">
      <PatternIntro pattern={pattern} cover={detail.cover} onOpenOriginal={openOriginal} />
      {detail.projects.length > 0 && (
        <Section title={t('patterns.detail.projects')}>
          {detail.projects.map(project => (
            <ProjectCard
              key={project.id}
              project={project}
              onPress={() => detail.openProject(project.id)}
            />
          ))}
        </Section>
      )}
      <PatternFacts pattern={shown} />
      <Section title={t('patterns.detail.steps')}>
        <Card>
          <CheckTally tally={outline.tally} />
          {pattern.craft === 'crochet' && (
            <TermsChoice
              label={t('patterns.detail.showIn')}
              value={shown.terms}
              onChange={detail.setTerms}
            />
          )}
          {pattern.sizes.length > 1 && (
            <SizeChoice sizes={pattern.sizes} value={detail.size} onChange={detail.setSize} />
          )}
        </Card>
      </Section>
    </View>
  );

  return (
    <Screen
      title={t('patterns.detail.title')}
      onBack={detail.back}
      actions={actions}
      footer={<PillButton label={t('patterns.detail.start')} onPress={detail.start} />}>
      <PatternSteps
        instructions={shown}
        entries={outline.entries}
        header={header}
        footer={<PatternCredits pattern={pattern} />}
      />
      {detail.sizeQuestion && (
        <SizeDialog sizes={pattern.sizes} shown={detail.size} {...detail.sizeQuestion} />
      )}
      {detail.deleteQuestion && <DeletePatternsDialog {...detail.deleteQuestion} />}
    </Screen>
  );
}

export function PatternScreen({route}: StaticScreenProps<{patternId: string}>) {
  const {goBack} = useNavigation();
  const pattern = useRecord('pattern', route.params.patternId);
  return pattern ? (
    <PatternDetail key={pattern.id} pattern={pattern} />
  ) : (
    <PatternGone onBack={goBack} />
  );
}
