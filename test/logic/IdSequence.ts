/** Generates the ids `id-1`, `id-2` and so on. */
export class IdSequence {
  idCount = 0;

  readonly generateId = (): string => `id-${++this.idCount}`;
}
