import {useSetting} from '@hooks/data';
import {conversionDraft, conversionList, isOpen} from '@storage/conversions';

/** One that is neither saved nor discarded, and its draft once there is one. */
export function useConversion(id: string) {
  const [conversions] = useSetting(conversionList);
  const [draft] = useSetting(conversionDraft(id));
  const conversion = conversions.find(each => each.id === id && isOpen(each));
  return {conversion, draft: conversion?.stage === 'review' ? draft : null};
}
