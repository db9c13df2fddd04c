export const OPERATION_URL_PATTERN =
  /handle(Api|Upload)Request$|signInWithPassword|accounts:lookup/;

function getOperationName(url, requestBody) {
  if (!OPERATION_URL_PATTERN.test(url)) return null;
  if (url.includes('accounts:lookup')) return 'lookUpAccount';
  return url.includes('signInWithPassword') ? 'signIn' : JSON.parse(requestBody).data.operation;
}

function createRefusal(errorCode, parameters) {
  const details = { errorCode, ...parameters };
  return {
    type: 'respond',
    status: 400,
    body: { error: { status: 'FAILED_PRECONDITION', message: errorCode, details } },
  };
}

/**
 * Faults injected into the app's requests, by operation name. The native and browser harnesses
 * call `resolveFault` for each request and expose `controls` to tests. Each control returns a
 * function that ends its fault.
 */
export function createOperationFaults() {
  const faults = new Map();

  function addFault(operation, fault) {
    faults.set(operation, fault);
    return () => faults.delete(operation);
  }

  function holdOperation(operation) {
    let releaseRequests;
    const released = new Promise((resolve) => {
      releaseRequests = resolve;
    });
    const removeFault = addFault(operation, released);
    return () => {
      removeFault();
      releaseRequests();
    };
  }

  return {
    resolveFault: async (url, requestBody) => faults.get(getOperationName(url, requestBody)),
    clearFaults: () => faults.clear(),
    controls: {
      holdOperation,
      failOperation: (operation, errorCode, parameters) =>
        addFault(
          operation,
          errorCode ? createRefusal(errorCode, parameters) : { type: 'dropRequest' },
        ),
      answerOperation: (operation, result) =>
        addFault(operation, { type: 'respond', status: 200, body: { result } }),
      dropOperationResponse: (operation) => addFault(operation, { type: 'dropResponse' }),
    },
  };
}
