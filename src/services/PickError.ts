import type {ConversionFailure} from '@loopling/contract';

/** A file or photo that the phone itself can tell is of no use. */
export class PickError extends Error {
  readonly code: ConversionFailure | 'file_gone';

  constructor(code: PickError['code'], cause?: unknown) {
    super(code, {cause});
    this.code = code;
  }
}

export const refuseAs =
  (code: PickError['code']) =>
  (cause: unknown): never => {
    throw new PickError(code, cause);
  };
