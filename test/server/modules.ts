import { type ContentModule, contentModule } from '@self-care/domain/content/moduleSchema';
import { parse } from 'yaml';

export function moduleYaml(id = 'rest'): string {
  return `id: ${id}
framework: CBT
level: 1
concerns: [sleep]
topics: [habits]
title: Rest
summary: Wind down.
version: 1
authorship: model-written, not clinically reviewed
lessons:
  - id: ${id}-lamp
    title: One lamp
    minutes: 3
    blocks:
      - type: text
        text: |
          It’s late.

          Turn one lamp off.
      - type: exercise
        kind: steps
        title: Tonight
        intro: Keep it short.
        question: What comes first?
`;
}

export function aModule(id = 'rest', changes: Partial<ContentModule> = {}): ContentModule {
  return { ...contentModule.parse(parse(moduleYaml(id))), ...changes };
}
