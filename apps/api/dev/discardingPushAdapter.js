// The PUSH_ADAPTER_MODULE of the benchmark and the fault tests. The production build cannot load TypeScript.
export default {
  register: () => Promise.resolve(),
  send: () => Promise.resolve(),
};
