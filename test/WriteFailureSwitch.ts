/** Makes the next task or settings write of a repository throw. */
export class WriteFailureSwitch {
  private isArmed = false;

  arm(): void {
    this.isArmed = true;
  }

  throwIfArmed(): void {
    if (this.isArmed) {
      this.isArmed = false;
      throw new Error("Injected write failure");
    }
  }
}
