import {GlossaryText, TermDialog, type Term} from '@components/glossary';
import type {Instructions} from '@loopling/craft';
import type {Entry} from '@utils/pattern/outline';
import {useState, type ReactElement} from 'react';
import {PieceHeading, StepHeading} from './StepHeadings';
import {fillOf, LineFrame, StepLine} from './StepLine';
import {StepList} from './StepList';

interface Props {
  instructions: Instructions;
  entries: Entry[];
  header: ReactElement;
  footer: ReactElement;
}

/** Checked steps to read, in which each abbreviation explains itself when tapped. */
export function PatternSteps({instructions, entries, header, footer}: Props) {
  const [term, setTerm] = useState<Term>();

  function renderItem({item}: {item: Entry}) {
    if (item.kind !== 'line')
      return item.kind === 'piece' ? (
        <PieceHeading step={item.step} />
      ) : (
        <StepHeading step={item.step} />
      );
    return (
      <LineFrame last={item.last} fill={fillOf(item.line)}>
        <StepLine
          line={item.line}
          renderText={text => (
            <GlossaryText text={text} language={instructions} onTermPress={setTerm} />
          )}
        />
      </LineFrame>
    );
  }

  return (
    <>
      <StepList
        data={entries}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
      />
      {term && <TermDialog term={term} onClose={() => setTerm(undefined)} />}
    </>
  );
}
