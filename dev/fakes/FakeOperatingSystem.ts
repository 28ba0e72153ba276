import type { OperatingSystem } from '../../src/services/operatingSystem';

export class FakeOperatingSystem implements OperatingSystem {
  openSettingsCount = 0;
  private readonly foregroundListeners = new Set<() => void>();

  subscribeToForeground(listener: () => void): () => void {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  emitForeground(): void {
    [...this.foregroundListeners].forEach((listener) => listener());
  }
}
