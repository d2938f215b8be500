export default class FakeCrashReporter {
  errors = [];

  reportError = (error) => {
    this.errors.push(error);
  };
}
