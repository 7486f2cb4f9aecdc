/** A response body that is already JSON text, so that a large one does not block the event loop. */
export class SerializedJson {
  constructor(readonly text: string) {}
}
