import {setImmediate} from 'node:timers/promises';
import {tokenExpired} from '@services/account/user';
import {lose, passOn, type Phone, type Request} from './phone';
import {addProject, removeProject} from './records';

const HOUR = 3_600_000;
const CLOCK_ERRORS = [0, 3_000, -3_000, HOUR, -HOUR, 9_000 * HOUR, -9_000 * HOUR];
/** Longer than the wait before sending or signing out, shorter than a request's time-out. */
const SHORT_TIMERS_MS = 10_000;

const pick = <Item>(items: readonly Item[], choice: number) => items[choice % items.length];

const needsSignIn = ({accounts, store}: Phone) =>
  accounts.current().accountId === null || store.settings.get(tokenExpired);

/** Three devices of one account, on a network where nothing arrives until a move says so. */
export class World {
  /** Each tap has a number, which it leaves in `stitch`, and follows on from an earlier one. */
  taps = [{projectId: '', follows: 0}];
  deleted = new Set<string>();
  private requests: {request: Request; answer(response: Promise<Response>): void}[] = [];
  private replies: (() => void)[] = [];
  private strays: Request[] = [];
  private projectsMade = 0;

  constructor(
    public phones: Phone[],
    private email: string,
  ) {
    for (const phone of phones) phone.route = request => this.hold(request);
  }

  private hold(request: Request) {
    if (request.line.includes('/auth/')) return request.deliver();
    return new Promise<Response>(answer => this.requests.push({request, answer}));
  }

  private takeRequest(choice: number) {
    return this.requests.splice(choice % this.requests.length, 1).at(0);
  }

  private projectOn({store}: Phone, choice: number) {
    const projects = store.list('project').toSorted((one, other) => one.id.localeCompare(other.id));
    return pick(projects, choice);
  }

  /** What can happen. Each is given a device, and a number that settles any further choice. */
  moves = {
    tap: (phone: Phone, choice: number) => {
      const project = this.projectOn(phone, choice);
      if (!project) return void addProject(phone.store, `made-${this.projectsMade++}`);
      phone.store.update('project', project.id, {row: project.row + 1, stitch: this.taps.length});
      if (!phone.life.dead) this.taps.push({projectId: project.id, follows: project.stitch});
      phone.runTimers(SHORT_TIMERS_MS);
    },
    glance: (phone: Phone, choice: number) => {
      phone.setForeground(true);
      const project = this.projectOn(phone, choice);
      if (project) phone.store.updateLocally('project', project.id, {state: 'paused'});
      phone.setForeground(false);
    },
    remove: (phone: Phone, choice: number) => {
      const project = this.projectOn(phone, choice);
      if (!project || project.id === 'scarf') return;
      this.deleted.add(project.id);
      removeProject(phone.store, project.id);
    },
    deliver: async (_: Phone, choice: number) => {
      const held = this.takeRequest(choice);
      if (!held) return this.replies.shift()?.();
      const response = held.request.deliver();
      held.answer(response);
      await response;
    },
    delayReply: async (_: Phone, choice: number) => {
      const held = this.takeRequest(choice);
      if (!held) return;
      const response = held.request.deliver();
      await response;
      this.replies.push(() => held.answer(response));
    },
    drop: (_: Phone, choice: number) => this.takeRequest(choice)?.answer(lose()),
    loseReply: async (_: Phone, choice: number) => {
      const held = this.takeRequest(choice);
      await held?.request.deliver();
      held?.answer(lose());
    },
    double: (_: Phone, choice: number) => {
      const held = pick(this.requests, choice);
      if (held) this.strays.push(held.request);
    },
    deliverStray: async () => void (await this.strays.shift()?.deliver()),
    timeOut: (phone: Phone) => phone.runTimers(),
    toggleNetwork: (phone: Phone) => phone.setOnline(!phone.online),
    setClock: (phone: Phone, choice: number) => {
      phone.clockError = pick(CLOCK_ERRORS, choice) ?? 0;
    },
    kill: (phone: Phone) => phone.restart(),
    killSoon: (phone: Phone, choice: number) => {
      phone.life.writesLeft = choice % 6;
    },
    signInOrOut: async (phone: Phone) => {
      if (needsSignIn(phone)) {
        if (phone.online) await phone.signIn(this.email).catch(error => unlessDead(phone, error));
        return;
      }
      const signingOut = phone.accounts.signOut();
      phone.runTimers(SHORT_TIMERS_MS);
      await signingOut;
    },
  };

  async play(move: keyof World['moves'], device: number, choice: number) {
    await this.moves[move](pick(this.phones, device) as Phone, choice);
    await setImmediate();
    for (const phone of this.phones) if (phone.life.dead) phone.restart();
  }

  /** Mends the network, signs everyone in, and lets the last strays land in between syncs. */
  async calmDown() {
    for (const phone of this.phones) {
      phone.route = passOn;
      phone.online = true;
      phone.restart();
      await phone.sync();
      if (needsSignIn(phone)) await phone.signIn(this.email);
      await phone.sync();
    }
    const late = [...this.strays, ...this.requests.map(({request}) => request)];
    for (const request of late) await request.deliver();
  }

  /** Syncs every device once, and says whether any had something to send. */
  async syncAll() {
    let sent = false;
    for (const phone of this.phones) {
      phone.takeRequests();
      await phone.sync();
      sent ||= phone.takeRequests().some(line => line !== 'GET /sync');
    }
    return sent;
  }
}

function unlessDead({life}: Phone, error: unknown) {
  if (!life.dead) throw error;
}
