import { expect, test, vi } from 'vitest';
import { createCommandRegistry, type CommandRegistry } from './command-registry';

function registerCommand(registry: CommandRegistry, phrase: string, priority = 0) {
  const handleInput = vi.fn();
  return {
    handleInput,
    unregister: registry.register({ trigger: { kind: 'command', phrase }, priority, handleInput }),
  };
}

test('calls only the handler of the matching phrase', () => {
  const registry = createCommandRegistry();
  const back = registerCommand(registry, 'Back');
  const next = registerCommand(registry, 'Next');
  registry.dispatchTranscript('next');
  expect(next.handleInput).toHaveBeenCalledOnce();
  expect(back.handleInput).not.toHaveBeenCalled();
});

test('passes a spoken number to the number handler', () => {
  const registry = createCommandRegistry();
  const handleInput = vi.fn();
  registry.register({ trigger: { kind: 'number' }, priority: 0, handleInput });
  registry.dispatchTranscript('twelve point five');
  expect(handleInput).toHaveBeenCalledWith({ kind: 'number', value: 12.5 });
});

test('a higher priority disables the commands below it', () => {
  const registry = createCommandRegistry();
  registerCommand(registry, 'Next');
  registerCommand(registry, 'Answer', 1);
  expect(registry.dispatchTranscript('next')).toBeNull();
});

test('removing the higher priority restores the commands below it', () => {
  const registry = createCommandRegistry();
  registerCommand(registry, 'Next');
  registerCommand(registry, 'Answer', 1).unregister();
  expect(registry.getVocabulary().phrases).toEqual(['Next']);
});
