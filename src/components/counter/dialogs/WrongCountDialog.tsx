import {AppText, Banner, Choices, Dialog, Field, PillButton} from '@components/common';
import {
  checkableRows,
  diagnose,
  nameOf,
  unravelTo,
  type Guide,
  type Move,
  type Spot,
  type Standing,
} from '@loopling/craft';
import {capitalised, rowWords} from '@utils/trackerWords';
import {typedCount} from '@utils/typedNumbers';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

interface Props {
  guide: Guide;
  standing: Standing;
  onMove(move: Move): void;
  onClose(): void;
}

export function WrongCountDialog({guide, standing, onMove, onClose}: Props) {
  const {t} = useTranslation();
  const rows = checkableRows(guide, standing);
  const {stitch} = standing.position;
  const barelyBegun = stitch > 0 && stitch < (standing.stitchTarget ?? 0) / 2;
  const [chosen, choose] = useState(barelyBegun ? 0 : rows.length - 1);
  const [typed, setTyped] = useState('');
  const spot = rows[chosen];
  const have = typedCount(1).safeParse(typed).data;
  const found = spot && have ? diagnose(guide, standing.position, spot, have) : null;
  const named = (at: Spot) => rowWords(t, nameOf(guide, at));

  return (
    <Dialog
      title={t('tracker.wrongCount.title')}
      onClose={onClose}
      actions={[{label: t('common.close'), tone: 'surface', onPress: onClose}]}>
      <Choices
        label={t('tracker.wrongCount.after')}
        options={rows.map((row, value) => ({value, label: capitalised(named(row))}))}
        value={chosen}
        onChange={choose}
      />
      <Field
        label={t('tracker.wrongCount.have')}
        hint={spot && t('tracker.wrongCount.expected', {total: spot.total})}
        error={typed.trim() && !have ? t('tracker.aboveZero') : undefined}
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
      />
      {found && !found.slip && <Banner kind="success" message={t('tracker.wrongCount.right')} />}
      {spot && have !== undefined && found?.slip && (
        <View className="-mb-2 gap-2">
          <View aria-live="polite" className="mb-2 gap-1 rounded-xl bg-dye-100 p-4">
            <AppText variant="strong" colour="onDye">
              {t(found.over > 0 ? 'tracker.wrongCount.tooMany' : 'tracker.wrongCount.tooFew', {
                count: Math.abs(found.over),
              })}
            </AppText>
            <AppText variant="small" colour="onDye">
              {t(`tracker.wrongCount.slip.${found.slip}`, {
                unit: t(`tracker.unit.${nameOf(guide, spot).unit}`),
              })}
              {found.lastSeen &&
                ` ${t('tracker.wrongCount.lastSeen', {have, row: named(found.lastSeen)})}`}
            </AppText>
          </View>
          {found.slip === 'missedTap' ? (
            <PillButton
              label={t('tracker.wrongCount.catchUp')}
              onPress={() => onMove({kind: 'jump', leg: spot.leg.index, rows: spot.rows + 2})}
            />
          ) : (
            <PillButton
              label={t('tracker.wrongCount.redo', {row: named(spot)})}
              onPress={() => onMove({kind: 'unravel', leg: spot.leg.index, rows: spot.rows})}
            />
          )}
          {found.lastSeen && found.lastSeen.rows !== spot.rows - 1 && (
            <PillButton
              tone="soft"
              label={t('tracker.outline.unravel', {row: named(found.lastSeen)})}
              onPress={() => onMove(unravelTo(found.lastSeen!))}
            />
          )}
        </View>
      )}
    </Dialog>
  );
}
