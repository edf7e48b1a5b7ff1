import {useConversion} from '@hooks/converter/useConversion';
import {useMediaUri, useRecord} from '@hooks/data';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';

/** The pages of a saved pattern or of a draft: a pattern keeps its conversion's id. */
export function useOriginal(id: string) {
  const navigation = useNavigation();
  const {draft} = useConversion(id);
  const pageKeys = (useRecord('pattern', id)?.original ?? draft)?.pageKeys ?? [];
  const [page, setPage] = useState(1);

  return {
    page,
    pages: pageKeys.length,
    picture: useMediaUri(pageKeys[page - 1] ?? null),
    turn: (by: number) => setPage(from => Math.max(1, Math.min(from + by, pageKeys.length))),
    back: () => navigation.goBack(),
  };
}
