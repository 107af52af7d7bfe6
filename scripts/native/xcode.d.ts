declare module 'xcode' {
  interface Reference {
    value: string;
  }

  /** The fields that the checks read, across all kinds of object. */
  export interface ProjectObject {
    isa: string;
    name?: string;
    path?: string;
    fileRef?: string;
    children?: Reference[];
    files?: Reference[];
    buildPhases?: Reference[];
    buildConfigurations?: Reference[];
    buildConfigurationList?: string;
    buildSettings?: Record<string, string>;
  }

  export function project(path: string): {
    parseSync(): {
      hash: {
        project: { objects: Record<string, Record<string, ProjectObject>> };
      };
    };
  };
}
