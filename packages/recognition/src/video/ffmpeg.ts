import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { UnreadableFileError } from '@nearhand/shared/knowledge';

const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;

interface ProcessOutput {
  stdout: Buffer;
  stderr: Buffer;
}

async function runProgram(program: 'ffmpeg' | 'ffprobe', args: string[]): Promise<ProcessOutput> {
  try {
    return await promisify(execFile)(program, args, { encoding: 'buffer', maxBuffer: MAX_OUTPUT_BYTES });
  } catch (cause) {
    // An exit code means that the input was rejected. A missing binary or a signal is an infrastructure error.
    const hasExitCode = cause instanceof Error && 'code' in cause && typeof cause.code === 'number';
    throw hasExitCode ? new UnreadableFileError('damaged', { cause }) : cause;
  }
}

/** Forcing the demuxer and protocol disables playlists and scripts, which could open other files or URLs. */
export function buildInputArgs(path: string, demuxer: 'matroska' | 'mov'): string[] {
  return ['-v', 'error', '-protocol_whitelist', 'file', '-f', demuxer, '-i', `file:${path}`];
}

export function runFfmpeg(...argGroups: string[][]): Promise<ProcessOutput> {
  return runProgram('ffmpeg', ['-nostdin', ...argGroups.flat()]);
}

export function runFfprobe(...argGroups: string[][]): Promise<ProcessOutput> {
  return runProgram('ffprobe', argGroups.flat());
}
