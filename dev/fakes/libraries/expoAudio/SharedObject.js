import {createListenerSet} from '../../listenerSet';

/** A native object that delivers its events asynchronously and fails once released. */
export class SharedObject {
  constructor(registry) {
    this.listeners = createListenerSet();
    this.registry = registry.add(this);
  }

  addListener(_eventName, listener) {
    return {remove: this.listeners.subscribe(listener)};
  }

  emit(event) {
    setTimeout(() => this.listeners.emit(event), 1);
  }

  release() {
    this.registry.delete(this);
  }

  assertNotReleased() {
    if (!this.registry.has(this)) {
      throw new Error('Cannot use shared object that was already released');
    }
  }
}
