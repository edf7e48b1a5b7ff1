import {useAccount} from '@hooks/data';
import {FREE_USES} from '@loopling/contract';

/** As the server last said; null where there is no limit. */
export function useConversionsLeft() {
  const {user, premium} = useAccount();
  return premium ? null : Math.max(FREE_USES.convert - (user?.convertUsed ?? 0), 0);
}
