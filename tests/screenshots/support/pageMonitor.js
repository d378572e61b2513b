/** Runs in the page. Defines `window.pageMonitor`, which watches the DOM and the SQLite worker. */
function installPageMonitor() {
  const IDLE_FRAME_COUNT = 4;
  const requestFrame = window.requestAnimationFrame.bind(window);
  let idleFrameCount = 0;
  let pendingRequestCount = 0;
  // The database pauses at the first request that contains `pauseText`, unless that is null.
  let pauseText = null;
  let deferredRequests = [];

  function recordActivity() {
    idleFrameCount = 0;
  }

  function shouldDeferRequest(message) {
    if (pauseText === null) return false;
    return deferredRequests.length > 0 || JSON.stringify(message).includes(pauseText);
  }

  window.Worker = class extends window.Worker {
    constructor(...parameters) {
      super(...parameters);
      this.addEventListener('message', () => {
        pendingRequestCount -= 1;
        recordActivity();
      });
    }

    postMessage(message) {
      if (shouldDeferRequest(message)) {
        deferredRequests.push(() => this.postMessage(message));
        return;
      }
      pendingRequestCount += 1;
      super.postMessage(message);
    }
  };

  new MutationObserver(recordActivity).observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
  });

  function isBusy() {
    return (
      pendingRequestCount > 0 ||
      document.getAnimations().some((animation) => animation instanceof CSSTransition)
    );
  }

  window.pageMonitor = {
    async waitUntilIdle() {
      recordActivity();
      while (idleFrameCount < IDLE_FRAME_COUNT) {
        // Layout runs on the browser's frames, and the app's timers on the fake clock's.
        await Promise.all([new Promise(requestFrame), new Promise(window.requestAnimationFrame)]);
        idleFrameCount = isBusy() ? 0 : idleFrameCount + 1;
      }
    },

    pauseDatabase(sqlText) {
      pauseText = sqlText;
    },

    resumeDatabase() {
      const requests = deferredRequests;
      pauseText = null;
      deferredRequests = [];
      requests.forEach((sendRequest) => sendRequest());
    },
  };
}

module.exports = { installPageMonitor };
