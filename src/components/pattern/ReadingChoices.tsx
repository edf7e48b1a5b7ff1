import {Choices} from '@components/common';
import {TERMS, type Terms} from '@loopling/craft';
import {useTranslation} from 'react-i18next';

interface Choice<Value> {
  value: Value | undefined;
  onChange(value: Value): void;
}

export function TermsChoice(props: Choice<Terms> & {label: string}) {
  const {t} = useTranslation();
  const options = TERMS.map(value => ({value, label: t(`common.terms.${value}`)}));
  return <Choices options={options} {...props} />;
}

/** Null shows the numbers of every size. */
export function SizeChoice({sizes, ...choice}: Choice<number | null> & {sizes: string[]}) {
  const {t} = useTranslation();
  const options = [
    {value: null, label: t('patterns.detail.allSizes')},
    ...sizes.map((label, value) => ({value, label})),
  ];
  return <Choices label={t('patterns.detail.showSize')} options={options} {...choice} />;
}
