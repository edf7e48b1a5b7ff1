import {NoticeContext} from '@providers/NoticeProvider';
import {use} from 'react';

/** Shows a passing message, and has a screen reader say it. */
export const useNotify = () => use(NoticeContext);
