import {useNotify} from '@hooks/common';
import {
  CHART_LIMITS,
  refusalOf,
  revised,
  stitchAbbreviation,
  widthOf,
  withRedo,
  withTypedRow,
  withUndo,
  type Chart,
  type Terms,
} from '@loopling/craft';
import type {DesignDraft} from '@storage/designs';
import type {DesignDetails} from '@utils/canvas/forms';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

/** Every change to the chart. Each is one undo step. */
export function useChartEdits(draft: DesignDraft, terms: Terms) {
  const {t} = useTranslation();
  const notify = useNotify();

  return useMemo(() => {
    /** Gives the reason, if the result is more than a chart can be. */
    function tryEdit(change: (chart: Chart) => Chart): string | undefined {
      const chart = change(draft.get().chart);
      const refusal = refusalOf(widthOf(chart), chart.rows.length, chart.brackets);
      if (refusal) return t(`canvas.refused.${refusal}`, CHART_LIMITS);
      draft.change(revised(draft.get(), chart));
    }

    function edit(change: (chart: Chart) => Chart) {
      const refusal = tryEdit(change);
      if (refusal) notify(refusal);
    }

    return {
      edit,
      tryEdit,
      latestChart: () => draft.get().chart,
      undo: () => draft.change(withUndo(draft.get())),
      redo: () => draft.change(withRedo(draft.get())),

      typeRow(y: number, text: string): string | undefined {
        const typed = withTypedRow(draft.get().chart, y, text, terms);
        if (!('problem' in typed)) return tryEdit(() => typed);
        const stitch = 'form' in typed ? stitchAbbreviation(typed.form, terms) : '';
        return t(`canvas.rows.problem.${typed.problem}`, {...CHART_LIMITS, stitch});
      },

      dye: (yarn: number, colour: string) =>
        edit(chart => {
          const yarns = [...chart.yarns];
          yarns[yarn] = colour;
          return chart.yarns[yarn] === colour ? chart : {...chart, yarns};
        }),

      describe({title, notes, worked, firstSide, spiral}: DesignDetails) {
        draft.change({title, notes});
        edit(chart =>
          chart.worked === worked && chart.firstSide === firstSide && chart.spiral === spiral
            ? chart
            : {...chart, worked, firstSide, ...(spiral !== undefined && {spiral})},
        );
      },
    };
  }, [draft, notify, t, terms]);
}
