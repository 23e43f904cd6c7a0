# Optional. `npx lefthook install` turns these on; no install does.
pre-commit:
  parallel: true
  jobs:
    - name: oxfmt
      run: npx oxfmt --check --no-error-on-unmatched-pattern {staged_files}
    - name: oxlint
      glob: "*.{js,mjs,ts,tsx}"
      run: npx oxlint {staged_files}
    - name: tsc
      glob: "*.{mjs,ts,tsx}"
      run: npm run typecheck
