export class FakeMapProvider {}
