import type {ConversionFailure} from '@loopling/contract';

export class ConversionError extends Error {
  override readonly name = 'ConversionError';

  constructor(
    readonly code: ConversionFailure,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

/** A `catch` handler that reports a library's error as the given failure. */
export const failAs =
  (code: ConversionFailure) =>
  (cause: unknown): never => {
    throw new ConversionError(code, {cause});
  };
