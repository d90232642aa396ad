/** A failure whose message is written for the user. With `field`, it shows under that field. */
export class Refusal extends Error {
  constructor(message, { field, code, cause } = {}) {
    super(message, { cause });
    Object.assign(this, { name: 'Refusal', field, code });
  }
}

/** The plan lacks a feature or has reached a limit. `need` names it as the plan table does. */
export class PlanRefusal extends Refusal {
  constructor(need, message) {
    super(message, { code: 'plan' });
    this.need = need;
  }
}
