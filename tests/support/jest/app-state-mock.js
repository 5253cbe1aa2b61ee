const { EventEmitter } = require('node:events');

const emitter = new EventEmitter().setMaxListeners(0);

const AppState = {
  currentState: 'active',
  addEventListener(type, listener) {
    emitter.on(type, listener);

    return { remove: () => emitter.off(type, listener) };
  },
  emitChange(state) {
    AppState.currentState = state;
    emitter.emit('change', state);
  }
};

module.exports = { __esModule: true, default: AppState };
