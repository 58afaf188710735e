module.exports = {
  ronda: {
    input: 'server/openapi.json',
    output: {
      target: 'src/api/generated/ronda.ts',
      mode: 'split',
      client: 'axios',
      override: {enumGenerationType: 'union'},
    },
  },
};
