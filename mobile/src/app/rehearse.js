// Hermes runs bytecode that was compiled with the build, so a phone has nothing to gain.
export function rehearse() {}
