// Metro resolves an asset import to a module id.
declare module '*.png' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.jpg' {
  const moduleId: number;
  export default moduleId;
}
declare module '*.wav' {
  const moduleId: number;
  export default moduleId;
}
