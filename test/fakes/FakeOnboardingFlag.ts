import type { OnboardingFlag } from '../../src/services/onboardingFlag';

export class FakeOnboardingFlag implements OnboardingFlag {
  isComplete = false;

  async readValue(): Promise<boolean> {
    return this.isComplete;
  }

  async writeValue(isComplete: boolean): Promise<void> {
    this.isComplete = isComplete;
  }
}
